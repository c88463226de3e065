export default {
  common: {
    back: "Back",
    cancel: "Cancel",
    close: "Close",
    delete: "Delete",
    dismiss: "Dismiss",
    done: "Done",
    edit: "Edit",
    notAvailable: "n/a",
    ok: "OK",
    save: "Save",
    undo: "Undo",
  },
  tabs: {
    map: "Map",
    markers: "Markers",
    settings: "Settings",
  },
  crs: {
    label: "Coordinate system",
    WGS84: "WGS84",
    EGSA87: "EGSA87",
  },
  ad: {
    tag: "Ad",
    text: "Orosimo is free and shows ads here",
  },
  intro: {
    title: "Orosimo",
    tagline: "Find, mark and measure points in the field",
    continue: "Continue",
    topics: {
      location: {
        title: "Location",
        text: "Shows where you are and how far each point is, only while the app is open.",
      },
      files: {
        title: "Files",
        text: "You choose each file to import or share. Markers are stored on this phone.",
      },
      accuracy: {
        title: "High accuracy",
        text: "Turn on precise location for the best fix. It uses more battery.",
      },
    },
  },
  settings: {
    displaySection: "DISPLAY",
    ringsSection: "RADIUS RINGS",
    appSection: "APPEARANCE",
    safetySection: "SAFETY AND ACCURACY",
    choices: {
      units: {
        label: "Units",
        metric: "Metric",
        imperial: "Imperial",
      },
      mapType: {
        label: "Map type",
        normal: "Normal",
        hybrid: "Hybrid",
      },
      displayCrs: {
        label: "Coordinates",
        WGS84: "WGS84",
        EGSA87: "EGSA87",
      },
      theme: {
        label: "Theme",
        system: "System",
        light: "Light",
        dark: "Dark",
      },
      language: {
        label: "Language",
        system: "System",
        en: "English",
        el: "Ελληνικά",
      },
    },
    speedLimit: "Speed warning above",
    lowerSpeedLimit: "Lower the speed limit",
    raiseSpeedLimit: "Raise the speed limit",
    notes: {
      navigation: "Orosimo can be used in a vehicle, but it is not for navigation.",
      compass:
        "Hold the phone flat. The compass can be wrong near metal or magnets, even when it reports high accuracy.",
      highAccuracy:
        "Accuracy depends on the phone’s sensors. Turn on high-accuracy location for the best fix; it uses more battery.",
      source:
        "The phone does not report its position source or satellites. A fix within 20 m is shown as GPS, and a worse one as Network.",
      datum: "The conversion between WGS84 and EGSA87 is good to about 1 m.",
      storage:
        "Markers are stored on this phone and in its own backups. Export them before you uninstall the app.",
    },
  },
  storage: {
    writeFailed:
      "Could not save, so nothing was changed. Free some space on the phone and try again.",
    readOnly: "Saving is off to protect your stored markers. Update Orosimo, then open it again.",
    full: "Orosimo holds up to {{limit}} markers. Export and delete an old group to make room.",
    settingNotSaved: "Could not save this setting. It applies until you close the app.",
  },
  recovery: {
    issue: {
      recovered_zero:
        "The stored markers were damaged and could not be recovered. The damaged data was kept.",
      recovered_one:
        "The stored markers were damaged. {{count}} was recovered; check your latest changes.",
      recovered_other:
        "The stored markers were damaged. {{count}} were recovered; check your latest changes.",
      newer:
        "Your markers were saved by a newer version of Orosimo. Update the app to change them.",
      inaccessible:
        "The stored markers could not be opened, so saving is off. Close Orosimo and open it again.",
    },
    share: "Share damaged data",
    shareCaption: "A text file of the stored data that could not be read",
    crashTitle: "Something went wrong",
    crashMessage: "Your saved markers are safe. Try again, or export them first.",
    retry: "Try again",
  },
};
