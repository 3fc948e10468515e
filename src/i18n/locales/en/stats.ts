export const stats = {
  periodLabel: 'Period',
  periods: {
    '7': '7 days',
    '30': '30 days',
    '90': '90 days',
    '365': 'Year',
  },
  dateRange: '{{first}} to {{last}}',
  beadsUsed: 'Beads used',
  chartHint: {
    day: 'Touch the chart to see each day',
    week: 'Touch the chart to see each week',
    month: 'Touch the chart to see each month',
  },
  projectsCompleted: 'Projects completed',
  topColours: 'Top colours',
  completedProjects: 'Finished pieces',
  deleted: 'Deleted',
  empty: {
    title: 'Nothing finished in this period',
    message:
      'Complete a project to see how many beads you use and which colours you reach for most.',
    action: 'Go to Projects',
  },
  locked: {
    title: 'See your whole year',
    message:
      'SVIP shows 90 days and a year of beads, colours and time. Everything you have made is already counted.',
  },
};
