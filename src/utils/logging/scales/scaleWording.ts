/**
 * All text of the two clinical scales. It is Firn's own paraphrase, because the original wording needs a licence.
 * A publisher who holds one replaces the strings here, and nothing else.
 */

/** Shown beside each scale, in the app and in the report. */
const ADAPTED_WORDING_NOTE = 'wording adapted';

export const MMRC_WORDING = {
  credit: `Modified Medical Research Council (mMRC) dyspnoea scale, ${ADAPTED_WORDING_NOTE}.`,
  /** Indexed by grade, 0 to 4. */
  grades: [
    'Only hard exercise leaves me breathless',
    'I get breathless hurrying on the flat or walking up a gentle slope',
    'On the flat I am slower than people my age, or I pause for breath at my own pace',
    'On the flat I stop for breath after about 100 m (100 yards) or a few minutes',
    'Breathlessness keeps me at home, or comes on when I dress or undress',
  ],
} as const;

export const FSS_WORDING = {
  credit: `Fatigue Severity Scale (Krupp and others, 1989), © Lauren Krupp, ${ADAPTED_WORDING_NOTE}.`,
  instruction: 'Thinking of the past week, how far do you agree with each statement?',
  lowestRatingLabel: 'Strongly disagree',
  highestRatingLabel: 'Strongly agree',
  /** In the scale's order, which is also the order of a check-in's `items`. */
  statements: [
    'Fatigue takes away my motivation.',
    'Exercise leaves me fatigued.',
    'I tire easily.',
    'Fatigue gets in the way of what I can do physically.',
    'Fatigue often creates problems for me.',
    'Fatigue stops me keeping up physical activity for long.',
    'Fatigue gets in the way of some of my duties and responsibilities.',
    'Fatigue is one of the three symptoms that disable me most.',
    'Fatigue gets in the way of my work, family or social life.',
  ],
  /** Shown with a mean of 4 or more. It states a fact and no verdict. */
  referenceNote:
    'Published studies often use a mean of 4 as a reference value. You may want to share this score with your care team.',
} as const;
