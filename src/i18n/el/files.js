export default {
  import: {
    title: "Εισαγωγή",
    pickFile: "Επιλογή αρχείου",
    pickFileCaption: "KML, KMZ, GPX, GeoJSON, ή λίστα CSV ή κειμένου σε WGS84 ή ΕΓΣΑ87",
    paste: "Επικόλληση κειμένου",
    pasteCaption: "Γραμμές που αντιγράψατε από μήνυμα ή υπολογιστικό φύλλο",
    clipboardEmpty: "Δεν υπάρχει κείμενο για επικόλληση. Αντιγράψτε πρώτα τις γραμμές.",
    unnamedSource: "Λίστα σημείων",
    defaultTitle: "Εισαγωγή",
    reading: "Ανάγνωση…",
    readAs: "{{format}} σε {{crs}}",
    formats: {
      kml: "KML",
      kmz: "KMZ",
      gpx: "GPX",
      geojson: "GeoJSON",
      text: "Κείμενο",
    },
    change: "Αλλαγή",
    swapAxes: "Αντιμετάθεση συντεταγμένων",
    restoreAxes: "Αναίρεση αντιμετάθεσης",
    axesSwapped: "με αντιμετάθεση",
    columnsSection: "ΣΤΗΛΕΣ",
    column: "Στήλη {{number}}",
    roleQuestion: "Τι περιέχει αυτή η στήλη;",
    roles: {
      title: "Τίτλος",
      note: "Σημείωση",
      lat: "Πλάτος",
      lon: "Μήκος",
      easting: "E (Χ)",
      northing: "N (Υ)",
      position: "Ζεύγος συντεταγμένων",
      elevation: "Υψόμετρο",
      ignored: "Αγνοείται",
    },
    encodingQuestion:
      "Το αρχείο δεν δηλώνει την κωδικοποίησή του. Επιλέξτε αυτήν που διαβάζεται σωστά.",
    encodings: {
      "windows-1253": "Ελληνικά",
      "windows-1252": "Δυτικοευρωπαϊκά",
    },
    toAdd: "για προσθήκη",
    skipped: "εκτός",
    toAddSection: "ΓΙΑ ΠΡΟΣΘΗΚΗ",
    skippedSection: "ΠΑΡΑΛΕΙΠΟΝΤΑΙ",
    line: "Γραμμή {{line}}",
    showAllSkipped: "Εμφάνιση όλων ({{number}})",
    moreMarkers: "και {{number}} ακόμη",
    mapLabel: "Χάρτης των σημείων για προσθήκη",
    noPoints:
      "Το αρχείο δεν έχει σημεία που μπορούν να προστεθούν. Γραμμές, πολύγωνα και διαδρομές δεν εισάγονται.",
    noPointsInTable:
      "Δεν διαβάστηκε καμία γραμμή. Ελέγξτε τις στήλες και το σύστημα συντεταγμένων.",
    alreadyStored_one: "{{count}} από αυτά τα σημεία υπάρχει ήδη. Θα προστεθεί ξανά.",
    alreadyStored_other: "{{count}} από αυτά τα σημεία υπάρχουν ήδη. Θα προστεθούν ξανά.",
    shortened_one:
      "Το κείμενο {{count}} σημείου συντομεύτηκε. Ο τίτλος χωρά {{titleLimit}} χαρακτήρες και η σημείωση {{noteLimit}}.",
    shortened_other:
      "Το κείμενο {{count}} σημείων συντομεύτηκε. Ο τίτλος χωρά {{titleLimit}} χαρακτήρες και η σημείωση {{noteLimit}}.",
    confirm_one: "Προσθήκη {{count}} σημείου",
    confirm_other: "Προσθήκη {{count}} σημείων",
    nothingToAdd: "Κανένα σημείο για προσθήκη",
    done: "{{added}} νέα, {{skipped}} εκτός",
    refused: "Δεν εισάγεται: {{name}}",
    chooseAnother: "Επιλογή άλλου αρχείου",
    errorLine: "Το πρόβλημα είναι στη γραμμή {{line}}.",
    errors: {
      FILE_TOO_LARGE:
        "Το αρχείο ξεπερνά τα {{megabytes}} MB. Χωρίστε το ή εξαγάγετε μόνο τα σημεία του.",
      TOO_MANY_MARKERS: "Το αρχείο έχει πάνω από {{limit}} σημεία. Χωρίστε το σε μικρότερα αρχεία.",
      MALFORMED_FILE:
        "Το αρχείο είναι κατεστραμμένο ή ελλιπές. Αποθηκεύστε το ή κατεβάστε το ξανά.",
      UNSUPPORTED_FORMAT:
        "Δεν είναι αρχείο KML, KMZ, GPX, GeoJSON ή κειμένου. Αν είναι υπολογιστικό φύλλο, αποθηκεύστε το πρώτα ως CSV.",
      READ_FAILED: "Το αρχείο δεν διαβάστηκε. Αποθηκεύστε το στο τηλέφωνο και δοκιμάστε ξανά.",
    },
  },
  export: {
    title: "Εξαγωγή",
    empty: "Δεν υπάρχουν σημεία για εξαγωγή",
    writeFailed: "Το αρχείο δεν δημιουργήθηκε. Ελευθερώστε χώρο στο τηλέφωνο και δοκιμάστε ξανά.",
    outsideGreece_one:
      "{{count}} σημείο είναι εκτός Ελλάδας. Η λίστα ΕΓΣΑ87 και το DXF το παραλείπουν.",
    outsideGreece_other:
      "{{count}} σημεία είναι εκτός Ελλάδας. Η λίστα ΕΓΣΑ87 και το DXF τα παραλείπουν.",
    formats: {
      kml: {
        title: "KML",
        caption: "Για το Google Earth και άλλους χάρτες",
      },
      csv: {
        title: "CSV",
        caption: "Πλάτος και μήκος, για υπολογιστικά φύλλα",
      },
      egsa87Csv: {
        title: "Λίστα σημείων ΕΓΣΑ87",
        caption: "E, N και υψόμετρο, για ελληνικό Excel",
      },
      dxf: {
        title: "DXF",
        caption: "Σημεία και ονόματα σε ΕΓΣΑ87, για AutoCAD",
      },
      gpx: {
        title: "GPX",
        caption: "Για δέκτες GPS και εφαρμογές πεζοπορίας",
      },
      geojson: {
        title: "GeoJSON",
        caption: "Για το QGIS και διαδικτυακούς χάρτες",
      },
    },
  },
};
