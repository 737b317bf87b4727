import type { UserType } from '@relief/domain/accounts/roles';
import type { MessageKey } from '@relief/domain/messages/translator';
import type { Access } from '@relief/domain/route';
import type { ComponentType } from 'react';

import type { Glyph } from '../ui/Icon';
import type { ScreenName, ScreenParams } from './screenParams';

/** How a screen is offered. It is listed in the menu wherever no bar shows it. */
export interface ScreenLink {
  icon: Glyph;
  label: MessageKey;
  /** Who has it as a tab on a phone. */
  tab?: 'everyone' | readonly UserType[];
  /** In the side bar of a wide screen. */
  side?: true;
}

export interface ScreenEntry<Props = never> {
  /** The URL, with `:name` for a param. Other params go in the query string. */
  path: string;
  /** Its code is fetched when it is first opened. */
  load: () => Promise<{ default: ComponentType<Props> }>;
  /** Public unless given. Others see a sign-in or "pending approval" notice in its place. */
  access?: Access;
  link?: ScreenLink;
  /** Part of the way in: shown without bars, and dropped from the history afterwards. */
  entrance?: true;
  /** Fetched soon after start, so that it opens when the network has gone. */
  preload?: true;
}

export type ScreenTable = {
  [Name in ScreenName]?: ScreenEntry<
    ScreenParams[Name] extends undefined ? object : NonNullable<ScreenParams[Name]>
  >;
};

export type NamedLink = ScreenLink & { name: ScreenName };
