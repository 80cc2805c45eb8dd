import { XMLValidator } from 'fast-xml-parser';

import { createDateFormatter } from '../../utils/date/dateFormatter';
import { defineDoseChart } from '../../utils/insights/doseChart';
import { renderChart, renderOrganTimeline } from './renderStaticChart';

const RANGE = { startDate: '2027-01-06', endDate: '2027-01-07' };
const dateFormatter = createDateFormatter({ locale: 'en-GB', uses24HourClock: true });
const OPTIONS = { width: 700, height: 90, hasTimeAxis: true, dateFormatter };

const listTexts = svg => [...svg.matchAll(/>([^<]+)</g)].map(([, text]) => text);

test('a chart renders as well-formed SVG without a DOM, with a dashed plan and the drug name as text', () => {
  const amount = { localDate: '2027-01-06', drug: '<b>&', doseMg: 20, prednisoneEquivalentMg: null };
  const doses = { dailyDoses: [{ ...amount, status: 'recorded' }], plannedDoses: [amount] };
  const { svg, legend } = renderChart(defineDoseChart(RANGE, doses, 'as-taken'), OPTIONS);
  expect(XMLValidator.validate(svg)).toBe(true);
  expect(listTexts(svg)).toEqual(['0', '20', '40', '6 Jan', '7 Jan', '&lt;b&gt;&amp;']);
  expect(svg.match(/stroke-dasharray="/g)).toHaveLength(1);
  expect(legend.map(item => item.label)).toEqual(['Plan']);
});

test('the latest drug keeps its label when changes are too close for all to fit', () => {
  const dailyDoses = [1, 2, 3, 4, 5].map(day => ({
    localDate: `2027-01-0${day}`,
    drug: `drug ${day}`,
    doseMg: 5,
    prednisoneEquivalentMg: null,
    status: 'recorded',
  }));
  const chart = defineDoseChart({ ...RANGE, startDate: '2017-01-08' }, { dailyDoses, plannedDoses: [] }, 'as-taken');
  expect(listTexts(renderChart(chart, OPTIONS).svg).slice(-3)).toEqual(['Drug 5', 'Drug 4', 'Drug 3']);
});

test('a chart without values has a note in place of its SVG', () => {
  const chart = defineDoseChart(RANGE, { dailyDoses: [], plannedDoses: [] }, 'as-taken');
  expect(renderChart(chart, OPTIONS)).toMatchObject({ svg: null, note: 'No steroid dose in this range.' });
});

test('the timeline prints a severity of 0 and nothing for an unlogged day', () => {
  const cells = [{ period: { ...RANGE, endDate: RANGE.startDate }, severity: 0, hasEntries: true }];
  const { svg } = renderOrganTimeline({ range: RANGE, unit: 'day', rows: [{ organ: 'none', cells }] }, OPTIONS);
  expect(listTexts(svg)).toEqual(['No organ recorded', '0', '6 Jan', '7 Jan']);
});
