import type { BuiltInItems } from '../../record/builtInItems';

/** In display order. A new id needs a migration that inserts its row. */
export const BUILT_IN_SYMPTOMS_BY_GROUP: Readonly<Record<string, BuiltInItems>> = {
  Breathing: {
    cough: {
      name: 'Cough',
      synonyms: ['dry cough', 'tussis'],
      keywords: 'phlegm, mucus, sputum, hacking, throat, lungs',
    },
    breathlessness: {
      name: 'Breathlessness',
      synonyms: [
        'breathless',
        'short of breath',
        'shortness of breath',
        'out of breath',
        'dyspnea',
        'dyspnoea',
        'SOB',
        'difficulty breathing',
        'trouble breathing',
      ],
      keywords: 'winded, puffed, gasping, air hunger, cannot, can’t breathe, hard, lungs',
    },
    wheezing: { name: 'Wheezing', keywords: 'whistling, asthma, chest, lungs' },
    'chest-tightness': { name: 'Chest tightness', synonyms: ['tight chest'], keywords: 'pressure, heavy, lungs' },
  },
  General: {
    fatigue: {
      name: 'Fatigue',
      synonyms: ['tired', 'tiredness', 'exhausted', 'exhaustion'],
      keywords: 'no energy, low energy, weary, worn out, drained, lethargy, lethargic, sleepy, malaise',
    },
    fever: { name: 'Fever', synonyms: ['high temperature', 'pyrexia'], keywords: 'chills, shivers, hot' },
    'night-sweats': {
      name: 'Night sweats',
      synonyms: ['sweating at night'],
      keywords: 'perspiration, hot flushes, hot flashes',
    },
    'weight-loss': { name: 'Weight loss', synonyms: ['losing weight', 'lost weight'], keywords: 'thin, appetite' },
    'weight-gain': {
      name: 'Weight gain',
      synonyms: ['gaining weight', 'gained weight'],
      keywords: 'heavier, moon face, putting on',
    },
    'swollen-lymph-nodes': {
      name: 'Swollen lymph nodes',
      synonyms: ['swollen glands', 'lymphadenopathy', 'enlarged lymph nodes'],
      keywords: 'swelling, neck, armpit, groin, lump',
    },
    'brain-fog': {
      name: 'Brain fog',
      synonyms: ['foggy', 'mental fog'],
      keywords: 'memory, concentration, concentrate, forgetful, confused, confusion, focus, cognitive',
    },
  },
  Skin: {
    rash: {
      name: 'Rash',
      synonyms: ['skin rash'],
      keywords: 'erythema, red, lesion, spots, patches, plaques, papules, hives, lupus pernio',
    },
    'skin-lumps': {
      name: 'Skin lumps',
      synonyms: ['skin nodules', 'skin bumps'],
      keywords: 'erythema nodosum, lesion, papules, shins, scar, tattoo',
    },
    'skin-sores': { name: 'Skin sores', synonyms: ['skin ulcers'], keywords: 'lesion, wound, blisters' },
  },
  Eyes: {
    'red-or-painful-eyes': {
      name: 'Red or painful eyes',
      synonyms: ['red eyes', 'eye redness', 'eye pain', 'painful eyes', 'sore eyes'],
      keywords: 'uveitis, iritis, conjunctivitis, bloodshot, inflamed, ache, hurt',
    },
    'dry-eyes': { name: 'Dry eyes', synonyms: ['eye dryness'], keywords: 'gritty, itchy, burning, sicca' },
    'blurred-vision': {
      name: 'Blurred vision',
      synonyms: ['blurry vision'],
      keywords: 'sight, eyesight, double, cloudy, hazy, uveitis',
    },
    floaters: { name: 'Floaters', synonyms: ['eye floaters'], keywords: 'spots, specks, vision, uveitis' },
    'light-sensitivity': {
      name: 'Light sensitivity',
      synonyms: ['photophobia', 'sensitivity to light', 'sensitive to light'],
      keywords: 'glare, bright, uveitis',
    },
  },
  Heart: {
    palpitations: {
      name: 'Palpitations',
      synonyms: ['heart palpitations', 'racing heart'],
      keywords: 'heartbeat, pulse, flutter, pounding, skipped beats, irregular, fast, arrhythmia, tachycardia',
    },
    'chest-pain': { name: 'Chest pain', synonyms: ['chest ache', 'sore chest'], keywords: 'ribs, hurt, painful' },
    dizziness: {
      name: 'Dizziness',
      synonyms: ['dizzy spells', 'lightheaded', 'light-headed', 'lightheadedness', 'light-headedness'],
      keywords: 'vertigo, giddy, woozy, spinning, balance, unsteady',
    },
    fainting: {
      name: 'Fainting',
      synonyms: ['syncope', 'passed out'],
      keywords: 'blackout, blacked out, collapse, unconscious',
    },
    'dizziness-or-fainting': { name: 'Dizziness or fainting', keywords: 'lightheaded, vertigo, syncope, passed out' },
    'swollen-legs': {
      name: 'Swollen legs',
      synonyms: ['leg swelling'],
      keywords: 'ankle, feet, foot, calf, oedema, edema, fluid, puffy',
    },
  },
  'Joints and muscles': {
    'joint-pain': {
      name: 'Joint pain',
      synonyms: ['arthralgia', 'joint ache', 'aching joints', 'sore joints', 'painful joints'],
      keywords: 'arthritis, ankle, knee, wrist, elbow, hip, shoulder, hand, finger, foot, feet, back, hurt',
    },
    'joint-swelling': {
      name: 'Joint swelling',
      synonyms: ['swollen joints'],
      keywords: 'arthritis, ankle, knee, wrist, elbow, hand, finger, puffy',
    },
    stiffness: {
      name: 'Stiffness',
      synonyms: ['stiff joints', 'joint stiffness', 'morning stiffness'],
      keywords: 'rigid, neck, back, hand, knee, ankle',
    },
    'muscle-pain': {
      name: 'Muscle pain',
      synonyms: ['myalgia', 'muscle ache', 'aching muscles', 'sore muscles'],
      keywords: 'cramp, spasm, body, leg, arm, back, hurt, painful',
    },
    'muscle-weakness': {
      name: 'Muscle weakness',
      synonyms: ['weak muscles'],
      keywords: 'strength, leg, arm, myopathy',
    },
  },
  Nerves: {
    headache: { name: 'Headache', synonyms: ['head pain', 'head ache', 'sore head'], keywords: 'migraine, hurt' },
    'numbness-or-tingling': {
      name: 'Numbness or tingling',
      synonyms: ['numbness', 'tingling', 'pins and needles', 'paraesthesia', 'paresthesia'],
      keywords: 'neuropathy, hand, feet, foot, prickling',
    },
    'burning-pain': {
      name: 'Burning pain',
      synonyms: ['burning sensation'],
      keywords: 'neuropathy, neuralgia, small fibre, small fiber, shooting, stinging, feet, foot',
    },
    'facial-weakness': {
      name: 'Facial weakness',
      synonyms: ['facial palsy', 'facial droop'],
      keywords: 'face, Bell’s palsy, paralysis',
    },
  },
  Nose: {
    'blocked-nose': {
      name: 'Blocked nose',
      synonyms: ['stuffy nose', 'nasal congestion'],
      keywords: 'sinus, sinuses, sinusitis, congested, runny, crusting',
    },
    nosebleeds: {
      name: 'Nosebleeds',
      synonyms: ['nosebleed', 'nose bleed', 'nose bleeds', 'bloody nose', 'epistaxis'],
      keywords: 'bleeding, nasal',
    },
    'loss-of-smell': {
      name: 'Loss of smell',
      synonyms: ['anosmia', 'smell loss'],
      keywords: 'taste, cannot, can’t, lost',
    },
  },
  'Abdomen and kidneys': {
    'abdominal-pain': {
      name: 'Abdominal pain',
      synonyms: ['stomach pain', 'stomach ache', 'stomachache', 'belly pain', 'tummy ache'],
      keywords: 'cramp, bloating, gut, liver, hurt, sore',
    },
    nausea: {
      name: 'Nausea',
      synonyms: ['nauseous', 'nauseated', 'queasy'],
      keywords: 'sick, vomiting, throwing up, stomach',
    },
    itching: { name: 'Itching', synonyms: ['itchy skin', 'pruritus'], keywords: 'scratching' },
    'flank-pain': { name: 'Flank pain', synonyms: ['loin pain'], keywords: 'kidney stones, side, back, ache, hurt' },
    thirst: { name: 'Thirst', synonyms: ['excessive thirst', 'polydipsia'], keywords: 'dry mouth, drinking' },
  },
  Other: {
    'trouble-sleeping': {
      name: 'Trouble sleeping',
      synonyms: ['insomnia', 'can’t sleep', 'sleeplessness', 'difficulty sleeping', 'sleep problems'],
      keywords: 'awake, waking, night, poor, bad, cannot',
    },
    'mood-changes': {
      name: 'Mood changes',
      synonyms: ['mood swings'],
      keywords: 'anxiety, anxious, depressed, depression, irritable, low, sad, angry',
    },
    'increased-appetite': {
      name: 'Increased appetite',
      synonyms: ['increased hunger'],
      keywords: 'hungry, cravings, eating',
    },
    heartburn: { name: 'Heartburn', synonyms: ['acid reflux', 'reflux'], keywords: 'indigestion, GERD, GORD, stomach' },
    'mouth-sores': {
      name: 'Mouth sores',
      synonyms: ['mouth ulcers', 'oral ulcers', 'canker sores'],
      keywords: 'stomatitis, tongue, gums, lips',
    },
    bruising: { name: 'Bruising', synonyms: ['easy bruising'], keywords: 'thin skin, marks' },
  },
};

/** A group's title is a keyword of each of its symptoms. */
export const BUILT_IN_SYMPTOMS: BuiltInItems = Object.fromEntries(
  Object.entries(BUILT_IN_SYMPTOMS_BY_GROUP).flatMap(([title, symptoms]) =>
    Object.entries(symptoms).map(([id, symptom]) => [id, { ...symptom, keywords: [title, symptom.keywords].join() }]),
  ),
);

/** Symptoms that more exact ones have replaced. Only a journal with an entry of one offers it. */
export const DEPRECATED_SYMPTOM_IDS: readonly string[] = ['dizziness-or-fainting'];
