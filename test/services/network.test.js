import NetInfo from "@react-native-community/netinfo";

import { createNetwork } from "../../src/services/network";
import { testOnAndroid, testOnIos } from "./platform";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

/** Returns what a subscriber receives for a NetInfo state. */
function getIsOnline(state) {
  const onChange = jest.fn();
  NetInfo.addEventListener.mockImplementationOnce((listener) => listener(state));
  createNetwork().subscribe(onChange);
  return onChange.mock.lastCall[0];
}

test("turns the reachability probe off before any subscription", () => {
  createNetwork();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test("is online with a validated connection", () => {
  expect(getIsOnline({ isConnected: true, isInternetReachable: true })).toBe(true);
});

test("is offline without a connection", () => {
  expect(getIsOnline({ isConnected: false, isInternetReachable: false })).toBe(false);
});

test("is online while the state is unknown", () => {
  expect(getIsOnline({ isConnected: null, isInternetReachable: null })).toBe(true);
});

testOnAndroid("is offline on a connection without internet access", () => {
  expect(getIsOnline({ isConnected: true, isInternetReachable: false })).toBe(false);
});

testOnIos("ignores isInternetReachable, which is always false without the probe", () => {
  expect(getIsOnline({ isConnected: true, isInternetReachable: false })).toBe(true);
});

test("unsubscribes from NetInfo", () => {
  const unsubscribeNative = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(unsubscribeNative);
  createNetwork().subscribe(jest.fn())();
  expect(unsubscribeNative).toHaveBeenCalledTimes(1);
});
