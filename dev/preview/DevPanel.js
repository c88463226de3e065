import { useState } from "react";

import {
  DATA_SCENARIOS,
  FAULT_SCENARIOS,
  LOCATION_SCENARIOS,
  selectScenarioName,
} from "./scenarios";

const SCENARIO_KINDS = [
  ["Location", LOCATION_SCENARIOS],
  ["Markers", DATA_SCENARIOS],
  ["Fault", FAULT_SCENARIOS],
];

/** The scenario controls, beside a phone-sized frame that loads the app. */
export function DevPanel({ initialScenarioNames }) {
  const [scenarioNames, setScenarioNames] = useState(() =>
    SCENARIO_KINDS.map(([, scenarios]) => selectScenarioName(scenarios, initialScenarioNames)),
  );

  function changeScenario(kindIndex, name) {
    const nextNames = scenarioNames.with(kindIndex, name);
    window.history.replaceState(null, "", `?scenario=${nextNames}`);
    setScenarioNames(nextNames);
  }

  function clearSavedData() {
    localStorage.clear();
    window.location.reload();
  }

  return (
    <main style={STYLES.page}>
      <iframe title="Orosimo" src={`?scenario=${scenarioNames}`} style={STYLES.frame} />
      <aside style={STYLES.panel}>
        <h2>Orosimo preview</h2>
        {SCENARIO_KINDS.map(([kind, scenarios], kindIndex) => (
          <label key={kind} style={STYLES.field}>
            {kind}
            <select
              value={scenarioNames[kindIndex]}
              onChange={(event) => changeScenario(kindIndex, event.target.value)}
              style={STYLES.control}
            >
              {Object.entries(scenarios).map(([name, { label }]) => (
                <option key={name} value={name}>
                  {label}
                </option>
              ))}
            </select>
          </label>
        ))}
        <button onClick={clearSavedData} style={STYLES.control}>
          Clear saved data
        </button>
        <p>
          The map has no tiles here. Hold the mouse button for a long press. Escape leaves a mode.
        </p>
      </aside>
    </main>
  );
}

const STYLES = {
  page: {
    display: "flex",
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 40,
    background: "#cbd5e1",
    color: "#0f172a",
    font: "14px system-ui, sans-serif",
  },
  frame: { width: 390, height: "min(844px, 96vh)", border: 0, borderRadius: 24 },
  panel: { display: "grid", gap: 12, width: 240 },
  field: { display: "grid", gap: 4, fontWeight: 600 },
  control: { padding: 8, font: "inherit", fontWeight: 400 },
};
