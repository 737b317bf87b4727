export const duplicates = {
  'duplicates.nearby': 'Already asked for near here',
  'duplicates.sameCallback': 'Already asked for with this callback number',
  'duplicates.hint': 'If none of these is the same need, send this request too.',
  'duplicates.reason.same_callback': 'Same callback number',
  'duplicates.reason.same_place': 'Same place',
  'duplicates.empty': 'No likely duplicates',
  'duplicates.emptyHint':
    'Requests of one category that share a doorstep or a callback number appear here.',
  'duplicates.title': 'Are these the same?',
  'duplicates.apart': '{{distance}} m apart',
  'duplicates.keepOnly': 'Keep {{kept}}, merge {{merged}}',
  'duplicates.keepBoth': 'Not duplicates: keep both',
  'duplicates.mergeHint':
    'The merged request is cancelled. Its reporter sees the progress of the one kept, and can undo this by reposting.',
  'duplicates.lossTitle': 'The request you keep asks for less',
  'duplicates.lossMessage':
    '{{merged}} is more urgent, is for more people, lists other needs or already has a responder. Merging does not carry that over to {{kept}}.',
  'duplicates.mergeAnyway': 'Merge anyway',
  'duplicates.merged': '{{merged}} merged into {{kept}}',
} as const;
