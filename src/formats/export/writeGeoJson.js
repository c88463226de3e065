function formatFeature({ title, note, lat, lon, elevationM, createdAt, groupName }) {
  const coordinates = elevationM === undefined ? [lon, lat] : [lon, lat, elevationM];
  return JSON.stringify({
    type: "Feature",
    properties: { name: title, note, group: groupName, created: createdAt },
    geometry: { type: "Point", coordinates },
  });
}

export async function writeGeoJson(markers, scheduler) {
  const features = await scheduler.mapItems(markers, formatFeature);
  return `{"type":"FeatureCollection","features":[\n${features.join(",\n")}\n]}\n`;
}
