export type PushMessage = {
  token: string;
  platform: "ios" | "android" | "web";
  title: string;
  body: string;
  /** The page of the app that a tap opens. */
  path: string;
};

export interface PushSender {
  /** A rejection makes the job retry the whole batch later. */
  send(messages: PushMessage[]): Promise<void>;
}
