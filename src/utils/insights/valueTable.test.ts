import { listValuePages } from './valueTable';

test('listValuePages covers ten years of days without a gap or an overlap', () => {
  const rows = Array.from({ length: 3653 }, (_, day) => ({ firstDay: day, lastDay: day }));
  const pages = listValuePages(rows);
  expect(pages).toHaveLength(118);
  expect(pages[0]).toEqual({ firstDay: 3622, lastDay: 3652 });
  expect(pages.at(-1)).toEqual({ firstDay: 0, lastDay: 25 });
  expect(pages.slice(1).map(page => page.lastDay + 1)).toEqual(pages.slice(0, -1).map(page => page.firstDay));
});

test('listValuePages returns one page for a few rows that are years apart', () => {
  const rows = [
    { firstDay: 10, lastDay: 10 },
    { firstDay: 900, lastDay: 3000 },
  ];
  expect(listValuePages(rows)).toEqual([{ firstDay: 10, lastDay: 3000 }]);
});
