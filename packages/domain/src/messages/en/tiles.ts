export const tiles = {
  'error.tiles_unreadable':
    'This is not a whole PMTiles version 3 file. Download it again, or convert it with "pmtiles convert".',
  'error.tiles_old_schema':
    'This file uses an old Protomaps schema, which would draw a blank map. Cut a new one from a current build (version 4 or later) with "pmtiles extract".',
  'error.tiles_not_protomaps':
    'This file does not hold Protomaps street tiles. Cut one from a current Protomaps build with "pmtiles extract".',

  'tiles.title': 'Street map',
  'tiles.intro':
    'Streets for the map in browsers. Coasts, borders, town names and markers show without them. The phone app uses the phone’s own map.',
  'tiles.using.none': 'No street map yet',
  'tiles.using.file': 'Using the file on this server',
  'tiles.using.online': 'Using an online style',
  'tiles.preview': 'Preview of the street map',

  'tiles.file': 'A file on this server',
  'tiles.fileHint':
    'Works with no internet, and contacts nobody. Upload a Protomaps extract of your area (.pmtiles), up to {{megabytes}} MB.',
  'tiles.fileFacts': '{{megabytes}} MB, added {{date}}',
  'tiles.upload': 'Upload a file',
  'tiles.replace': 'Replace the file',
  'tiles.uploading': 'Uploading {{name}}. Keep this screen open.',
  'tiles.uploaded': 'Street map added',
  'tiles.tooLarge':
    'This file is larger than {{megabytes}} MB. Copy it to the server and run "reliefmap import tiles FILE".',

  'tiles.online': 'An online style',
  'tiles.thirdParty':
    'An online style comes from a third party. It needs the internet, and that service sees each visitor’s network address and the area they look at.',
  'tiles.styleUrl': 'Address of a MapLibre style',
  'tiles.styleHint':
    'Its tiles must come from the same host. Pages that are already open need a reload.',
  'tiles.invalidStyleUrl': 'Enter a web address that starts with https://',
  'tiles.openFreeMap': 'OpenFreeMap (third party)',
  'tiles.useStyle': 'Use this style',
  'tiles.stopStyle': 'Stop using it',
} as const;
