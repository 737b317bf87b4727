/** The id of one record, or of a request with its likely duplicate. */
type DashboardSelection = Partial<Record<'request' | 'duplicate' | 'status' | 'responder', string>>;

/** Every screen, with the props that it takes from its URL. All of them are strings. */
export type ScreenParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  Recover: undefined;
  LocationPermission: undefined;
  ChooseServer: { url?: string } | undefined;
  FirstAdministrator: undefined;

  Map: undefined;
  List: undefined;
  PostStatus: undefined;
  NewRequest: { from?: string } | undefined;
  EditRequest: { id: string };
  Request: { id: string };
  Messages: { id: string };
  Status: { id: string };
  Responder: { id: string };
  Place: { id: string };

  Respond: { request?: string } | undefined;
  Dashboard: DashboardSelection | undefined;
  DashboardDetail: DashboardSelection;
  TakeCall: undefined;
  NeedsLocation: undefined;
  Import: { kind?: string } | undefined;
  Supplies: { tab?: string } | undefined;
  LogShipment: { place?: string; lat?: string; lng?: string } | undefined;
  NewPlace: undefined;
  EditPlace: { id: string };
  Places: undefined;
  Alerts: undefined;
  Alert: { id: string };
  History: undefined;
  Events: undefined;
  NewEvent: undefined;
  Admin: { tab?: string } | undefined;
  StreetMap: undefined;

  Family: { tab?: string } | undefined;
  SharedStatus: undefined;
  Report: { type: string; id: string };
  Reports: { tab?: string } | undefined;
  Blocked: undefined;

  Inbox: undefined;
  Menu: undefined;
  MyPosts: undefined;
  Outbox: undefined;
  Profile: undefined;
  Feedback: undefined;
  DeleteAccount: undefined;
  NotFound: undefined;
};

export type ScreenName = keyof ScreenParams;

/** A screen's name, followed by its params where it needs them. */
export type Destination = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];
