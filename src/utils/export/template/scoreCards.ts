import { fromDayNumber } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import { capitalizeFirstLetter, formatDecimal } from '../../text/format';
import { DOSE_UNIT_LABELS } from '../../treatment/dose/doseUnits';
import { formatDoseMg } from '../../treatment/dose/formatDose';
import { toPrednisoneEquivalent } from '../../treatment/dose/steroidDrugs';
import type { DoseRun } from '../../treatment/dose/types';
import { summarizeDoseSeries, summarizeSeries } from '../seriesSummary';
import type { SeriesSummary } from '../types';
import type { Block, OptionalBlock } from './blocks';
import { markup } from './markup';
import type { ReportContext } from './reportContext';
import { CARD_HEIGHT, SMALL_FONT } from './styles';

const MILESTONE_KEYS = ['first', 'highest', 'latest'] as const;
const MAX_LARGE_VALUE_LENGTH = 7;

interface CardValue {
  text: string;
  localDate: LocalDate;
  captions?: string[];
}

interface Card<Item> {
  title: string;
  seriesSummary: SeriesSummary<Item> | null;
  describeItem(item: Item, key: keyof SeriesSummary<Item>): CardValue;
  emptyMessage: string;
}

function buildCard<Item>(
  context: ReportContext,
  { title, seriesSummary, describeItem, emptyMessage }: Card<Item>,
): Block {
  const values = seriesSummary
    ? MILESTONE_KEYS.map(key => ({ key, captions: [], ...describeItem(seriesSummary[key], key) }))
    : [];
  const columns = values.map(({ key, text, localDate, captions }) => {
    const details = [context.formatCompactDate(localDate), ...captions].map(line => markup`<small>${line}</small>`);
    const value = markup`<b class="${text.length > MAX_LARGE_VALUE_LENGTH && 'long'}">${text}</b>`;
    return markup`<div><dt><small>${capitalizeFirstLetter(key)}</small></dt><dd>${value}${details}</dd></div>`;
  });
  const body = seriesSummary ? markup`<dl>${columns}</dl>` : markup`<small>${emptyMessage}</small>`;
  const captionCount = Math.max(0, ...values.map(({ captions }) => captions.length));
  return {
    ...markup`<div class="card ${captionCount > 0 && 'wide'}"><h3>${title}</h3>${body}</div>`,
    height: CARD_HEIGHT + captionCount * SMALL_FONT.lineHeight,
  };
}

/** Returns `10`, or `10/5` with the higher of two alternating amounts first. */
function formatCardAmounts({ drug, doseMg, alternateDoseMg }: DoseRun, isEquivalent: boolean): string {
  return (alternateDoseMg === null ? [doseMg] : [doseMg, alternateDoseMg])
    .sort((left, right) => right - left)
    .map(amount =>
      isEquivalent ? formatDecimal(toPrednisoneEquivalent(drug, amount) ?? amount) : formatDoseMg(amount),
    )
    .join('/');
}

function buildDoseCard(context: ReportContext): Block {
  const runs = context.doseRuns;
  const seriesSummary = summarizeDoseSeries(runs);
  const drugs = [...new Set(MILESTONE_KEYS.flatMap(key => seriesSummary?.[key].drug ?? []))];
  const factors = drugs.map(drug => toPrednisoneEquivalent(drug, 1));
  const isEquivalent = context.doseUnit === 'prednisone-equivalent' && !factors.includes(null);
  const titleDrug = drugs.length === 1 && (!isEquivalent || factors[0] === 1) ? drugs[0] : undefined;
  const unit = DOSE_UNIT_LABELS[isEquivalent ? 'prednisone-equivalent' : 'as-taken'];
  const title = titleDrug ? `${capitalizeFirstLetter(titleDrug)}, mg a day` : `Steroid, ${unit}`;

  return buildCard<DoseRun>(context, {
    title: seriesSummary ? title : 'Steroid dose',
    seriesSummary,
    describeItem: (run, key) => ({
      text: formatCardAmounts(run, isEquivalent),
      localDate: key === 'latest' ? run.lastRecordDate : run.startDate,
      captions: [
        ...(isEquivalent || titleDrug ? [] : [run.drug]),
        ...(run.alternateDoseMg === null ? [] : ['alternate days']),
      ],
    }),
    emptyMessage: runs.length > 0 ? 'No confirmed dose in this range.' : 'No dose on record for this range.',
  });
}

function buildFssCard(context: ReportContext): Block {
  return buildCard(context, {
    title: 'Fatigue, FSS mean (1–7)',
    seriesSummary: summarizeSeries(context.chartData.fssPoints, point => point.value),
    describeItem: ({ dayNumber, value }) => ({ text: value.toFixed(2), localDate: fromDayNumber(dayNumber) }),
    emptyMessage: context.mainCharts.fss.emptyMessage,
  });
}

function buildMmrcCard(context: ReportContext): Block {
  return buildCard(context, {
    title: 'Breathlessness, mMRC (0–4)',
    seriesSummary: context.mmrcSummary,
    describeItem: ({ localDate, value }) => ({ text: String(value), localDate }),
    emptyMessage: context.mainCharts.mmrc.emptyMessage,
  });
}

const CARD_BUILDERS = { dose: buildDoseCard, fss: buildFssCard, mmrc: buildMmrcCard };

/** The first, highest and latest dose, FSS mean and mMRC grade. */
export function buildScoreCards(context: ReportContext): OptionalBlock {
  const order = context.specialty.isRespiratory
    ? (['mmrc', 'dose', 'fss'] as const)
    : (['dose', 'fss', 'mmrc'] as const);
  const cards = order.filter(context.isIncluded).map(sectionId => CARD_BUILDERS[sectionId](context));
  return (
    cards.length > 0 && {
      ...markup`<div class="cards">${cards}</div>`,
      height: Math.max(...cards.map(card => card.height)),
    }
  );
}
