import app from "./app";
import files from "./files";
import map from "./map";
import markers from "./markers";
import skipReasons from "./skipReasons";

export default { ...app, ...map, ...markers, ...files, skipReasons };
