export const imports = {
  'error.file_empty': 'The file has no rows. Export it again.',
  'error.file_encoding':
    'The file is not {{encoding}} text. Save it as "CSV UTF-8" or .xlsx, or choose its encoding, such as windows-1252.',
  'error.file_not_a_workbook':
    'The file is not an .xlsx workbook that can be read. Save it as .xlsx or CSV, with no password.',
  'error.file_unclosed_quote':
    'Row {{row}} opens a quotation mark that is never closed, or is longer than {{limit}} bytes. Mend it and import the file again.',
  'error.file_too_wide': 'The file has more than {{limit}} columns.',
  'error.file_too_large':
    'The file is larger than {{limit}} MB. Split it, or load it as CSV with the reliefmap import command.',
  'error.column_missing':
    'No column was recognised as {{field}}. Choose one of the columns for it: {{headers}}.',
  'error.column_unknown': 'The file has no column "{{header}}". It has: {{headers}}.',
  'error.option_unknown': '"{{value}}" is not known. Use one such as: {{choices}}.',
  'error.upload_gone': 'The server no longer has this file. Choose it again.',
  'error.too_many_uploads': 'Other imports are under way. Try again when one has finished.',

  'imports.problem.wholeNumber': '"{{value}}" is not a whole number.',
  'imports.problem.coordinate':
    '"{{value}}" is not a position in degrees from -{{limit}} to {{limit}}.',
  'imports.problem.choice': '"{{value}}" is not one of: {{choices}}.',
  'imports.problem.rounded':
    'A spreadsheet has shortened this number to "{{value}}". Format the column as text and enter the number again.',
  'imports.problem.time': '"{{value}}" is not a date and time. Write it as 2027-03-01 14:30.',
  'imports.problem.dateOrder':
    'In "{{value}}" either the day or the month may come first. Choose the date order, or write it as 2027-03-01.',
  'imports.problem.extraCells':
    'The row has more cells than there are column names. Put quotation marks around text that holds the separator.',
  'imports.problem.quote':
    'A quotation mark is not closed, so this row runs into the following ones.',
  'imports.problem.noPosition': 'The row has no position.',
  'imports.problem.addressNotFound':
    'The row has no position, and "{{address}}" is not an address that is known exactly. Add its latitude and longitude.',
  'imports.problem.nothingAsked': 'The row says neither what is needed nor who needs it.',

  'imports.note.sheet': 'The sheet "{{sheet}}" was read. Not read: {{others}}.',
  'imports.note.unread': 'Columns that were not read: {{headers}}.',
  'imports.note.timeZone': 'Times with no zone were read as {{zone}} time.',
  'imports.note.default': 'Where a row gives no value for {{field}}, "{{value}}" was used.',

  'imports.field.reported': 'Date reported',
  'imports.field.time': 'Time of day',
  'imports.field.category': 'Category',
  'imports.field.urgency': 'Urgency',
  'imports.field.headcount': 'Headcount',
  'imports.field.description': 'Description',
  'imports.field.notes': 'Notes',
  'imports.field.name': 'Name',
  'imports.field.phone': 'Phone',
  'imports.field.id': 'Row id',
  'imports.field.kind': 'Kind of place',
  'imports.field.status': 'Open or closed',
  'imports.field.capacity': 'Capacity',
  'imports.field.pets': 'Takes pets',
  'imports.field.stepFree': 'Step-free',
  'imports.field.lat': 'Latitude',
  'imports.field.lng': 'Longitude',
  'imports.field.address': 'Address',
  'imports.field.number': 'House number',
  'imports.field.street': 'Street',
  'imports.field.town': 'Town',
  'imports.field.region': 'State or region',
  'imports.field.postcode': 'Postcode',

  'imports.title': 'Import a table',
  'imports.kind': 'What the file holds',
  'imports.kind.requests': 'Call log',
  'imports.kind.places': 'Places',
  'imports.kind.addresses': 'Addresses',
  'imports.about.requests':
    'Each row becomes a request on that person’s behalf. What they said stays private. Rows with no exact location wait in "Needs a location".',
  'imports.about.places':
    'Shelters, rally points, distribution points and stores, each with a name and a position or an exact address. They are public.',
  'imports.about.addresses':
    'Street addresses with positions, such as an OpenAddresses file. People can then find them with no internet.',
  'imports.usualColumns': 'Columns that can be read',
  'imports.formats':
    'CSV or .xlsx, up to {{limit}} MB. You see a preview first, and importing a file again adds nothing twice.',
  'imports.chooseFile': 'Choose a file',
  'imports.otherFile': 'Choose another file',
  'imports.uploading': 'Uploading {{name}}',
  'imports.preview': 'First rows',
  'imports.noRows': 'The file has column names but no rows.',
  'imports.columns': 'Columns',
  'imports.columnFor': 'Column for {{field}}',
  'imports.unreadColumns': 'These will not be read unless you choose them below: {{headers}}',
  'imports.notRead': 'Not read',
  'imports.moreFields': 'Show the other fields',
  'imports.sheet': 'Sheet',
  'imports.encoding': 'Text encoding',
  'imports.dateOrder': 'Dates such as 01/02/2027',
  'imports.dateOrder.unset': 'Tell from the file',
  'imports.dateOrder.dmy': 'Day first',
  'imports.dateOrder.mdy': 'Month first',
  'imports.row': 'Row {{row}}',
  'imports.rowAndColumn': 'Row {{row}}, column {{column}}',
  'imports.start': 'Import',
  'imports.running': 'Importing. It goes on if you leave this screen.',
  'imports.stop': 'Stop',
  'imports.stoppedByUser': 'The import was stopped.',
  'imports.stopped': 'The rows up to that point are loaded. Import the file again to go on.',
  'imports.finished': 'The import is complete.',
  'imports.finishedWithProblems_one':
    '{{count}} row was not loaded. Mend it and import the file again; nothing is added twice.',
  'imports.finishedWithProblems_other':
    '{{count}} rows were not loaded. Mend them and import the file again; nothing is added twice.',
  'imports.tally.added': 'Added',
  'imports.tally.queued': 'Need a location',
  'imports.tally.known': 'Already there',
  'imports.tally.refused': 'Not loaded',
  'imports.problems': 'Rows that were not loaded',
  'imports.moreProblems': 'Show more',
  'imports.unlistedProblems': 'Only the first {{limit}} are listed.',
  'imports.openQueue': 'Open "Needs a location"',
  'imports.another': 'Import another file',
} as const;
