import { SKIP_REASON_TEMPLATES } from "../../../src/formats/skipReasons";
import greekTemplates from "../../../src/i18n/el/skipReasons";

function listPlaceholders(templates) {
  return Object.entries(templates).map(([code, text]) => [code, text.match(/{{\w+}}/g)]);
}

test("the Greek reasons have the codes and placeholders of the English ones", () => {
  expect(listPlaceholders(greekTemplates)).toEqual(listPlaceholders(SKIP_REASON_TEMPLATES));
});
