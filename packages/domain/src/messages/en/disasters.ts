export const disasters = {
  'disasters.title': 'Events',
  'disasters.active': 'Active',
  'disasters.past': 'Closed',
  'disasters.since': 'Since {{from}}',
  'disasters.period': '{{from}} to {{to}}',
  'disasters.size': '{{width}} × {{height}} km',
  'disasters.areaOf': 'Map of the area of {{name}}',
  'disasters.emptyTitle': 'No events yet',
  'disasters.emptyMessage':
    'A coordinator starts an event for each disaster. You can post without one.',
  'disasters.emptyManager': 'Start an event, and new posts in its area are tagged to it.',

  'disasters.new': 'New event',
  'disasters.name': 'Name',
  'disasters.nameHint': 'Everyone can read this.',
  'disasters.kind': 'What happened?',
  'disasters.area': 'Area',
  'disasters.findTown': 'Find a town',
  'disasters.areaMap': 'Map for choosing the area',
  'disasters.areaHint': 'Find a town, or move the map over the area and use the view.',
  'disasters.areaChosen':
    '{{size}}. Drag the two corners to adjust it. New posts inside are tagged to this event.',
  'disasters.areaMissing': 'Choose the area on the map',
  'disasters.useView': 'Use this view as the area',
  'disasters.northWest': 'North-west corner. Drag it, or move it with the arrow keys.',
  'disasters.southEast': 'South-east corner. Drag it, or move it with the arrow keys.',
  'disasters.create': 'Start event',
  'disasters.created': 'Event started',

  'disasters.close': 'Close',
  'disasters.closeNamed': 'Close {{name}}',
  'disasters.closeTitle': 'Close {{name}}?',
  'disasters.closeMessage':
    'New posts will no longer be tagged to it. Requests that are still waiting stay on the map. This cannot be undone.',
  'disasters.closeConfirm': 'Close event',
  'disasters.closed': 'Event closed',
} as const;
