import * as Sharing from "expo-sharing";
import Share from "react-native-share";

import { share } from "../../src/services/share";

jest.mock("expo-sharing", () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock("react-native-share", () => ({ open: jest.fn() }));

describe("shareFile", () => {
  const FILE = { uri: "file:///cache/markers.csv", mimeType: "text/csv", title: "Export" };

  test("passes the file with its MIME type and title", async () => {
    Sharing.isAvailableAsync.mockResolvedValue(true);
    await share.shareFile(FILE);
    expect(Sharing.shareAsync).toHaveBeenCalledWith(FILE.uri, {
      mimeType: "text/csv",
      dialogTitle: "Export",
    });
  });

  test("rejects with SHARING_UNAVAILABLE without a share sheet", async () => {
    Sharing.isAvailableAsync.mockResolvedValue(false);
    await expect(share.shareFile(FILE)).rejects.toMatchObject({ code: "SHARING_UNAVAILABLE" });
  });
});

describe("shareMessage", () => {
  const TEXT = { subject: "My position", message: "37.9838, 23.7275" };

  test("sends the text and the image together", async () => {
    await share.shareMessage({ ...TEXT, imageUri: "file:///cache/map.png" });
    expect(Share.open.mock.lastCall[0]).toMatchObject({
      ...TEXT,
      url: "file:///cache/map.png",
      type: "image/png",
    });
  });

  test("sends plain text without an image", async () => {
    await share.shareMessage({ ...TEXT, imageUri: null });
    expect(Share.open.mock.lastCall[0]).toStrictEqual({ ...TEXT, failOnCancel: false });
  });

  test("resolves when the user cancels", async () => {
    Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error("User did not share");
      }
    });
    await expect(share.shareMessage(TEXT)).resolves.toBeUndefined();
  });
});
