import { groupBy } from '../../collection/groupBy';
import type { Symptom } from '../../logging/entry/types';
import type { TaskOptions } from '../../task/task';
import { getNameKey } from '../../text/names';
import { createSymptomFinder } from '../mapping/createSymptomFinder';
import { mapInSlices } from '../timeSlices';
import type { FileSymptom, FormerName, ImportAnalysis, SymptomMatch, SymptomMatches } from './types';

/** The fraction of a former name's ratings that a new name must repeat to look like a rename. */
const MIN_RENAME_AGREEMENT = 0.8;
/** The same for a name that is matched to the former name's symptom anyway. */
const MIN_ALIAS_AGREEMENT = 0.5;
/** Two symptoms can share a few or monotonous ratings by chance, so less evidence than this leads to a question. */
const MIN_CERTAIN_SAMPLE_COUNT = 7;
const MIN_CERTAIN_SEVERITY_COUNT = 3;

interface Rename {
  match: SymptomMatch;
  agreementCount: number;
  isCertain: boolean;
}

/** Returns the best supported rename for any of `newNameIndexes` that has one. */
async function findRenames(
  formerNames: readonly FormerName[],
  newNameIndexes: readonly number[],
  task: TaskOptions,
): Promise<Map<number, Rename>> {
  const renames = new Map<number, Rename>();
  await mapInSlices(formerNames, task, ({ match, severities, agreementCounts }) => {
    const getCount = (nameIndex: number): number => agreementCounts[nameIndex] ?? 0;
    const candidates = newNameIndexes
      .filter(nameIndex => getCount(nameIndex) >= Math.max(1, severities.length * MIN_RENAME_AGREEMENT))
      .sort((left, right) => getCount(right) - getCount(left));
    // Several symptoms with equal ratings can be renamed at once.
    const nameIndex = candidates.find(index => getCount(index) > (renames.get(index)?.agreementCount ?? 0));
    if (nameIndex === undefined) return;
    const agreementCount = getCount(nameIndex);
    const isCertain =
      candidates.length === 1 &&
      agreementCount >= Math.max(MIN_CERTAIN_SAMPLE_COUNT, severities.length) &&
      new Set(severities).size >= MIN_CERTAIN_SEVERITY_COUNT;
    renames.set(nameIndex, { match, agreementCount, isCertain });
  });
  return renames;
}

/** Proposes for each name its remembered match, or else that of its former name, or else the symptom that it names. */
export async function proposeMatches(
  names: readonly { name: string; nameHash: string }[],
  journal: { symptoms: readonly Symptom[]; matchesByHash: ReadonlyMap<string, SymptomMatch> },
  formerNames: readonly FormerName[],
  task: TaskOptions,
): Promise<FileSymptom[]> {
  const findSymptom = createSymptomFinder(journal.symptoms);
  const namesById = new Map<string | null, string>(journal.symptoms.map(({ id, name }) => [id, name]));
  const organIdsBySymptom = new Map(
    [...journal.matchesByHash.values()].map(match => [match.symptomId, match.organIds]),
  );
  const lookups = await mapInSlices(names, task, ({ name, nameHash }) => ({
    name,
    nameHash,
    remembered: journal.matchesByHash.get(nameHash),
    symptom: findSymptom(name),
  }));
  const lookupsBySymptom = groupBy(lookups, ({ remembered, symptom }) => remembered?.symptomId ?? symptom?.id);
  const newNameIndexes = lookups.flatMap(({ remembered }, nameIndex) => (remembered ? [] : nameIndex));
  const renames = await findRenames(formerNames, newNameIndexes, task);

  return lookups.map(({ name, nameHash, remembered, symptom }, nameIndex) => {
    // A file that has both `Cough` and `Dry cough` keeps them apart.
    const isMatch =
      symptom && (lookupsBySymptom.get(symptom.id)?.length === 1 || getNameKey(symptom.name) === getNameKey(name));
    const symptomId = isMatch ? symptom.id : null;
    const rename = renames.get(nameIndex);
    const isOpen = rename && !rename.isCertain && rename.match.symptomId !== symptomId;
    return {
      name,
      nameHash,
      proposedMatch:
        remembered ??
        (rename && !isOpen ? rename.match : { symptomId, organIds: organIdsBySymptom.get(symptomId) ?? [] }),
      possibleRename: isOpen ? { ...rename.match, symptomName: namesById.get(rename.match.symptomId) ?? '' } : null,
    };
  });
}

export function getSymptomMatch({ name, proposedMatch }: FileSymptom, corrections: SymptomMatches): SymptomMatch {
  return corrections.get(name) ?? proposedMatch;
}

/** Returns, for each name hash in the ids of earlier imports, the index of the file's name that continues it. */
export function mapNameHashes(
  { fileSymptoms, formerNames }: ImportAnalysis,
  corrections: SymptomMatches,
): Map<string, number> {
  const nameIndexesByHash = new Map(fileSymptoms.map(({ nameHash }, nameIndex) => [nameHash, nameIndex]));
  const namesBySymptom = groupBy(
    [...fileSymptoms.entries()],
    ([, symptom]) => getSymptomMatch(symptom, corrections).symptomId,
  );
  for (const { nameHash, match, severities, agreementCounts } of formerNames) {
    // `Left knee` in one file and `Right knee` in the next can both be Joint pain, each with its own ratings.
    const successor = namesBySymptom
      .get(match.symptomId)
      ?.find(([nameIndex]) => (agreementCounts[nameIndex] ?? 0) >= severities.length * MIN_ALIAS_AGREEMENT);
    if (successor) nameIndexesByHash.set(nameHash, successor[0]);
  }
  return nameIndexesByHash;
}
