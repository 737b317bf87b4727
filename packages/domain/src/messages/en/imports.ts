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
  'error.too_many_uploads': 'Other imports are under way. Try again when one has finished.',

  'imports.problem.number': '"{{value}}" is not a number.',
  'imports.problem.wholeNumber': '"{{value}}" is not a whole number.',
  'imports.problem.coordinate':
    '"{{value}}" is not a position in degrees from -{{limit}} to {{limit}}.',
  'imports.problem.choice': '"{{value}}" is not one of: {{choices}}.',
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
  'imports.field.lat': 'Latitude',
  'imports.field.lng': 'Longitude',
  'imports.field.address': 'Address',
  'imports.field.number': 'House number',
  'imports.field.street': 'Street',
  'imports.field.town': 'Town',
  'imports.field.region': 'State or region',
  'imports.field.postcode': 'Postcode',
} as const;
