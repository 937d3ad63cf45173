import type { BodyNode } from '@daybinder/mobile/src/features/editor/body';
import type { AccentName } from '@daybinder/mobile/src/theme/palette';
import { buildBulletList, buildChecklist, buildHeading, buildParagraph, markText } from './blocks';

interface SamplePage {
  daysAgo: number;
  title: string;
  /** A string is one paragraph. */
  body: (BodyNode | string)[];
  deletedDaysAgo?: number;
}

export interface SampleTab {
  name: string;
  accentName: AccentName;
  pages: SamplePage[];
  deletedDaysAgo?: number;
}

const workPages: SamplePage[] = [
  {
    daysAgo: 0,
    title: 'Quarterly planning',
    body: [
      buildParagraph(
        '09:05 Agreed to move the launch to ',
        markText('highlight', 'the second week of March'),
        '. The ',
        markText('bold', 'budget stays flat'),
        ', so we drop the print run.',
      ),
      buildHeading('Decisions'),
      buildBulletList(
        ['One release, ', markText('italic', 'not two')],
        ['Hire a contractor ', markText('underline', 'before February')],
      ),
      buildHeading('Next steps'),
      buildChecklist({ 'Share the slides': true, 'Book the review room': false }),
      buildHeading('Open questions', 2),
      'Who covers support during the launch week?',
    ],
  },
  {
    daysAgo: 0,
    title: 'Vendor call',
    body: ['They can deliver in two batches if we confirm by Monday.'],
  },
  {
    daysAgo: 1,
    title: 'Stand-up',
    body: ['09:30 The import is fixed. Testing starts after lunch.'],
  },
  {
    daysAgo: 1,
    title: 'Design review',
    body: ['The shorter sign-up form tested better with every group.'],
  },
  {
    daysAgo: 1,
    title: '',
    body: ['Ask finance about the travel card', 'The limit resets on the 15th.'],
  },
  {
    daysAgo: 3,
    title: 'Hiring plan',
    body: ['Two roles this quarter: one in support, one in design.'],
  },
  { daysAgo: 3, title: 'Support review', body: ['Most tickets are still about exports.'] },
  {
    daysAgo: 4,
    title: 'Week ahead',
    body: [
      buildChecklist({ 'Draft the plan': true, 'Call the vendor': true, 'File expenses': false }),
    ],
  },
  { daysAgo: 9, title: 'Year-end review', body: ['Travel came in under budget for once.'] },
  {
    daysAgo: 365,
    title: 'First week on the new team',
    body: ['Found the coffee, the printer and the backlog.'],
  },
  { daysAgo: 6, title: 'Old agenda', body: ['Replaced by the planning notes.'], deletedDaysAgo: 2 },
];

const journalPages: SamplePage[] = [
  {
    daysAgo: 1,
    title: 'Ridge walk',
    body: ['Frost on the gate, nobody else on the path. Sat at the top until my tea went cold.'],
  },
  { daysAgo: 4, title: 'Back to routine', body: ['Slept well for the first time in a week.'] },
  { daysAgo: 7, title: 'New year', body: ['Watched the sun come up over the harbour.'] },
  { daysAgo: 7, title: 'Three things to keep', body: ['Morning pages, Sunday calls, long walks.'] },
  { daysAgo: 10, title: 'Train home', body: ['Finished the novel somewhere past the coast.'] },
  { daysAgo: 13, title: 'Leftovers', body: ['Soup, a jigsaw and an early night.'] },
  { daysAgo: 30, title: 'Gift ideas', body: ['A scarf, a map, good pencils.'], deletedDaysAgo: 28 },
];

export const SAMPLE_TABS: SampleTab[] = [
  { name: 'Work', accentName: 'blue', pages: workPages },
  { name: 'Journal', accentName: 'green', pages: journalPages },
  {
    name: 'Kitchen',
    accentName: 'amber',
    pages: [
      {
        daysAgo: 3,
        title: 'Tile samples',
        body: ['The green glaze is over budget, but only just.'],
      },
      {
        daysAgo: 12,
        title: 'Measurements',
        body: [buildBulletList(['Window wall 312 cm'], ['Sink run 240 cm'])],
      },
      {
        daysAgo: 55,
        title: 'Quotes',
        body: ['Three fitters came round. The second can start in March.'],
      },
    ],
  },
  {
    name: 'Health',
    accentName: 'rose',
    pages: [
      {
        daysAgo: 6,
        title: 'Physio exercises',
        body: [buildChecklist({ 'Wall sits, 3 × 30 s': true, 'Step-downs, 2 × 12': false })],
      },
    ],
  },
  {
    name: 'Reading',
    accentName: 'violet',
    pages: [
      { daysAgo: 11, title: 'Chapter notes', body: ['The narrator knows more than she lets on.'] },
    ],
  },
  {
    name: 'House move',
    accentName: 'teal',
    deletedDaysAgo: 9,
    pages: [{ daysAgo: 120, title: 'Packing list', body: ['Books first, kitchen last.'] }],
  },
];

/** The longest names and titles, and a body that the editor cannot read. */
export const EXTREME_TABS: SampleTab[] = [
  {
    name: 'Renovation of the upstairs guest bedroom',
    accentName: 'pink',
    pages: [
      {
        daysAgo: 0,
        title:
          'Everything that the surveyor said about the roof, the gutters, the chimney and the damp patch behind the fitted wardrobe',
        body: [`https://example.com/${'reports/'.repeat(12)}`, '明天讨论预算方案', 'مَدْرَسَة'],
      },
      {
        daysAgo: 0,
        title: 'From a newer version',
        body: [
          { type: 'callout', content: [buildParagraph('The scaffolding arrives on Monday.')] },
        ],
      },
      { daysAgo: 0, title: '', body: [buildParagraph()] },
    ],
  },
  {
    name: 'Pool',
    accentName: 'teal',
    // More than one batch of search results.
    pages: Array.from({ length: 60 }, (_, index) => ({
      daysAgo: 90 - index,
      title: `Swim ${index + 1}`,
      body: [`${20 + index} lengths before breakfast.`],
    })),
  },
];
