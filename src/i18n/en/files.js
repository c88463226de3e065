export default {
  import: {
    title: "Import",
    pickFile: "Choose a file",
    pickFileCaption: "KML, KMZ, GPX, GeoJSON, or a CSV or text list in WGS84 or EGSA87",
    paste: "Paste text",
    pasteCaption: "Rows copied from a message or a spreadsheet",
    clipboardEmpty: "Nothing to paste. Copy the rows first.",
    unnamedSource: "Point list",
    defaultTitle: "Imported",
    reading: "Reading…",
    readAs: "{{format}} read as {{crs}}",
    formats: {
      kml: "KML",
      kmz: "KMZ",
      gpx: "GPX",
      geojson: "GeoJSON",
      text: "Text",
    },
    change: "Change",
    swapAxes: "Swap the two coordinates",
    restoreAxes: "Undo the swap",
    axesSwapped: "coordinates swapped",
    columnsSection: "COLUMNS",
    column: "Column {{number}}",
    roleQuestion: "What does this column hold?",
    roles: {
      title: "Title",
      note: "Note",
      lat: "Latitude",
      lon: "Longitude",
      easting: "E",
      northing: "N",
      position: "Both coordinates",
      elevation: "Elevation",
      ignored: "Not used",
    },
    encodingQuestion:
      "This file does not say which alphabet it uses. Choose the one that reads correctly.",
    encodings: {
      "windows-1253": "Greek",
      "windows-1252": "Western",
    },
    toAdd: "to add",
    skipped: "skipped",
    toAddSection: "TO ADD",
    skippedSection: "SKIPPED",
    line: "Line {{line}}",
    showAllSkipped: "Show all {{number}} skipped",
    moreMarkers: "and {{number}} more",
    mapLabel: "Map of the markers to add",
    noPoints:
      "This file has no points that can be added. Lines, areas and tracks are not imported.",
    noPointsInTable: "No row could be read. Check the columns and the coordinate system.",
    alreadyStored_one: "{{count}} of these points is already stored. It will be added again.",
    alreadyStored_other: "{{count}} of these points are already stored. They will be added again.",
    shortened_one:
      "The text of {{count}} marker was shortened. A title holds {{titleLimit}} characters, and a note {{noteLimit}}.",
    shortened_other:
      "The text of {{count}} markers was shortened. A title holds {{titleLimit}} characters, and a note {{noteLimit}}.",
    confirm_one: "Add {{count}} marker",
    confirm_other: "Add {{count}} markers",
    nothingToAdd: "Nothing to add",
    done: "{{added}} added, {{skipped}} skipped",
    refused: "Cannot import {{name}}",
    chooseAnother: "Choose another file",
    errorLine: "The problem is at line {{line}}.",
    errors: {
      FILE_TOO_LARGE:
        "The file holds more than {{megabytes}} MB. Split it, or export only its points.",
      TOO_MANY_MARKERS: "The file has more than {{limit}} points. Split it into smaller files.",
      MALFORMED_FILE: "The file is damaged or incomplete. Save or download it again.",
      UNSUPPORTED_FORMAT:
        "This is not a KML, KMZ, GPX, GeoJSON or text file. Save a spreadsheet as CSV first.",
      READ_FAILED: "Could not read the file. Save it on the phone and try again.",
    },
  },
  export: {
    title: "Export",
    empty: "Nothing to export",
    writeFailed: "Could not write the file. Free some space on the phone and try again.",
    outsideGreece_one: "{{count}} marker is outside Greece. The EGSA87 list and DXF leave it out.",
    outsideGreece_other:
      "{{count}} markers are outside Greece. The EGSA87 list and DXF leave them out.",
    formats: {
      kml: {
        title: "KML",
        caption: "For Google Earth and other map apps",
      },
      csv: {
        title: "CSV",
        caption: "Latitude and longitude, for any spreadsheet",
      },
      egsa87Csv: {
        title: "EGSA87 point list",
        caption: "E, N and elevation, for Greek Excel",
      },
      dxf: {
        title: "DXF",
        caption: "Points and labels in EGSA87, for AutoCAD",
      },
      gpx: {
        title: "GPX",
        caption: "For GPS receivers and outdoor apps",
      },
      geojson: {
        title: "GeoJSON",
        caption: "For QGIS and web maps",
      },
    },
  },
};
