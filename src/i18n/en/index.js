import { SKIP_REASON_TEMPLATES } from "../../formats/skipReasons";
import app from "./app";
import files from "./files";
import map from "./map";
import markers from "./markers";

export default { ...app, ...map, ...markers, ...files, skipReasons: SKIP_REASON_TEMPLATES };
