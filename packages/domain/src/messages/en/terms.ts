/** The words for each enum value, shared by every screen and page. */
export const terms = {
  'app.name': 'Relief Map',
  'notice.notMonitored': 'Not monitored by emergency services; call your local emergency number',
  'user.former': 'Former user',

  'userType.citizen': 'Citizen',
  'userType.responder': 'Responder',
  'userType.coordinator': 'Coordinator',
  'userType.company': 'Company',
  'userType.aid': 'Aid organization',
  'userType.researcher': 'Researcher',

  'category.food': 'Food',
  'category.water': 'Water',
  'category.baby_supplies': 'Baby supplies',
  'category.medical': 'Medical',
  'category.shelter': 'Shelter',
  'category.animal_rescue': 'Animal rescue',
  'category.transport': 'Transport',
  'category.other': 'Other',

  'urgency.low': 'Low',
  'urgency.medium': 'Medium',
  'urgency.high': 'High',
  'urgency.life_threatening': 'Life-threatening',

  'requestState.open': 'Open',
  'requestState.claimed': 'Claimed',
  'requestState.en_route': 'En route',
  'requestState.fulfilled': 'Fulfilled',
  'requestState.cancelled': 'Cancelled',
  'requestState.expired': 'Expired',

  'cancelReason.got_help_elsewhere': 'Got help elsewhere',
  'cancelReason.duplicate': 'Duplicate',
  'cancelReason.no_longer_needed': 'No longer needed',
  'cancelReason.cannot_be_reached': 'Cannot be reached',
  'cancelReason.not_genuine': 'Not genuine',

  'need.wheelchair': 'Wheelchair',
  'need.oxygen': 'Oxygen',
  'need.infant': 'Infant',
  'need.boat': 'Reachable only by boat',

  'equipment.boat': 'Boat',
  'equipment.truck': 'Truck',
  'equipment.medical_training': 'Medical training',

  'preset.safe': 'Safe',
  'preset.going_to_rally_point': 'Going to rally point',
  'preset.home_destroyed': 'Home destroyed',
  'preset.injured': 'Injured',
  'preset.need_evacuation': 'Need evacuation',

  'responderStatus.available': 'Available',
  'responderStatus.en_route': 'En route',
  'responderStatus.busy': 'Busy',
  'responderStatus.offline': 'Offline',

  'disasterKind.hurricane': 'Hurricane',
  'disasterKind.wildfire': 'Wildfire',
  'disasterKind.tsunami': 'Tsunami',
  'disasterKind.earthquake': 'Earthquake',
  'disasterKind.train_crash': 'Train crash',
  'disasterKind.flood': 'Flood',
  'disasterKind.other': 'Other',

  'placeKind.shelter': 'Shelter',
  'placeKind.rally_point': 'Rally point',
  'placeKind.distribution_point': 'Distribution point',
  'placeKind.store': 'Store',

  people_one: '{{count}} person',
  people_other: '{{count}} people',
} as const;
