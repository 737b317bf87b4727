export const family = {
  'family.title': 'Family',
  'family.show': 'Section',
  'family.tab.find': 'Find someone',
  'family.tab.share': 'Let family find me',

  'family.searchLabel': 'Their full name',
  'family.searchHint': 'Accents and small slips do not matter.',
  'family.search': 'Search',
  'family.noMatchTitle': 'Nobody is listed under that name',
  'family.noMatchMessage':
    'This says nothing about how they are: only people who chose to be found are listed. Try both their first and last name.',
  'family.moreMatches': 'More people have this name. Add another part of it.',
  'family.follow': 'Follow',
  'family.followNamed': 'Follow {{name}}',
  'family.unfollow': 'Stop following',
  'family.unfollowNamed': 'Stop following {{name}}',
  'family.followed': 'You will be told of each new status',
  'family.following': 'People you follow',
  'family.followingNobody': 'Nobody yet. Search by name, or open a link that they sent you.',
  'family.near': 'near {{town}}',
  'family.noReport': 'No report yet',
  'family.noReportSince': 'No report since {{time}}',
  'family.silence':
    'Silence is not bad news. Power and phone networks often fail for days after a disaster.',

  'family.byName': 'By name',
  'family.notListed':
    'Nobody can find you by name. If you list one, anyone with an account who types it sees your latest status and its place to about 100\u00a0m.',
  'family.nameLabel': 'Name to be found by',
  'family.nameHint': 'Your full name, as your family would type it.',
  'family.list': 'Let people find me',
  'family.listedAs': 'You can be found as {{name}}.',
  'family.unlist': 'Stop being found',
  'family.unlistAbout': 'Your name is removed, and those who found you by it stop following you.',
  'family.byLink': 'By link',
  'family.linkAbout':
    'Anyone with your link sees your latest status and its place to about 100\u00a0m. They need no account.',
  'family.makeLink': 'Make a link',
  'family.yourLink': 'Your link',
  'family.shareLink': 'Share the link',
  'family.copied': 'Link copied',
  'family.copyByHand': 'Select the link and copy it.',
  'family.revoke': 'Turn the link off',
  'family.revokeAbout':
    'The link stops working for good, and those who came by it stop following you.',
  'family.followers': 'Following you',
  'family.suggestLink': 'Send a link to your latest status.',
  'family.tell': 'Tell family',

  'family.sharedTitle': 'Latest status',
  'family.signInToFollow': 'Sign in to follow',
  'family.linkGoneTitle': 'This link is not in use',
  'family.linkGoneMessage':
    'It was turned off, or was not copied in full. This says nothing about how the person is. Ask them for a new one.',

  'inbox.kind.followed_status': 'Someone you follow posted a new status',
  'error.too_many_followed': 'You can follow {{limit}} people. Stop following someone first.',
  'error.too_many_followers': 'This person has as many followers as the server allows.',
  'invalid.name': 'Write the name in letters.',
} as const;
