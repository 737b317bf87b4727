export interface ListingRow {
  user_id: string;
  /** What a search gives out in place of the user's id. It ends with the listing. */
  id: string;
  name: string;
}

export interface NameKeyRow {
  key: string;
  user_id: string;
}

/** Leads from a mistyped word to the words that listed names hold. */
export interface NameSpellingRow {
  spelling: string;
  word: string;
  /** The number of listings with the word, so that it is erased with the last of them. */
  uses: number;
}

export interface StatusLinkRow {
  user_id: string;
  /** Not hashed, so that its owner can share it again. It opens only the public view of a status. */
  secret: string;
}

export interface FollowRow {
  id: string;
  follower_id: string;
  user_id: string;
  via: 'name' | 'link';
  at: number;
}
