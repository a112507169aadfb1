import type { TestServer } from '../support/server';

/** A string must be contained in the element's text. */
export type Expected = string | RegExp;

/**
 * One installation of the app, in English. Elements are named by `testID`, and only those on
 * screen count. Every method waits until it can be done, and fails if it never can.
 */
export interface Device {
  tap(id: string): Promise<void>;
  tapText(text: string): Promise<void>;
  longPress(id: string): Promise<void>;
  /** Replaces the field's text. */
  type(id: string, text: string): Promise<void>;
  swipeLeft(id: string): Promise<void>;
  /** Drags one element to the height of another. */
  drag(id: string, toId: string): Promise<void>;
  scrollTo(id: string, listId: string): Promise<void>;
  /** Pulls the list down, or presses the button that does the same. */
  refresh(listId: string): Promise<void>;

  see(id: string, text?: Expected): Promise<void>;
  seeNo(id: string): Promise<void>;
  seeText(text: string): Promise<void>;
  seeNoText(text: string): Promise<void>;
  /** The elements stand in this order from the top. */
  seeOrder(ids: string[]): Promise<void>;

  /** Closes the app and opens it again on its first screen. */
  restart(): Promise<void>;
  setOffline(offline: boolean): Promise<void>;
  /** Moves the clock that the app sees to an RFC 3339 instant. */
  setClock(instant: string): Promise<void>;
}

export interface World {
  /** A server and database of this scenario's own, on sample data. */
  server: TestServer;
  /** A fresh install. Call it again for another device. */
  openDevice: () => Promise<Device>;
}

export interface Scenario {
  /** The check's number and name, as in the specification. */
  name: string;
  run(world: World): Promise<void>;
}
