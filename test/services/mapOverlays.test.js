import { render, screen } from "@testing-library/react-native";
import { PixelRatio, Text } from "react-native";

import { Marker, Pin } from "../../src/services/map/markers";
import { Circle, Polygon, Polyline } from "../../src/services/map/shapes";
import { testOnAndroid, testOnIos } from "./platform";

jest.mock("react-native-maps", () => require("./mocks/reactNativeMaps"));

const POSITIONS = [
  { lat: 0, lon: 0 },
  { lat: 38, lon: 24 },
  { lat: 39, lon: 23 },
];
const COORDINATES = [
  { latitude: 0, longitude: 0 },
  { latitude: 38, longitude: 24 },
  { latitude: 39, longitude: 23 },
];
const POSITION = POSITIONS[1];
const COORDINATE = COORDINATES[1];

/** Renders `element` and returns the tree that the native side receives. */
const renderNative = (element) => render(element).toJSON();
const getNativeMarker = () => screen.UNSAFE_getByType("NativeMarker");

beforeEach(() => jest.spyOn(PixelRatio, "get").mockReturnValue(3));

describe("Pin", () => {
  test("is the default pin, in the given color", () => {
    expect(renderNative(<Pin position={POSITION} color="#dc2626" />)).toMatchObject({
      props: { coordinate: COORDINATE, pinColor: "#dc2626" },
      children: null,
    });
  });

  test("changes its color without a remount", () => {
    render(<Pin position={POSITION} color="#dc2626" />);
    const nativeMarker = getNativeMarker();
    screen.rerender(<Pin position={POSITION} color="#16a34a" />);
    expect(nativeMarker.props.pinColor).toBe("#16a34a");
  });

  test("remounts when zIndex changes", () => {
    render(<Pin position={POSITION} color="#dc2626" zIndex={1} />);
    const nativeMarker = getNativeMarker();
    screen.rerender(<Pin position={POSITION} color="#dc2626" zIndex={2} />);
    expect(getNativeMarker() === nativeMarker).toBe(false);
  });

  test("calls onPress without the native event", () => {
    const onPress = jest.fn();
    render(<Pin position={POSITION} color="#dc2626" onPress={onPress} />);
    getNativeMarker().props.onPress({ nativeEvent: { action: "marker-press" } });
    expect(onPress.mock.calls).toEqual([[]]);
  });
});

describe("Marker", () => {
  const createMarker = (props) => (
    <Marker position={POSITION} width={60} height={20} {...props}>
      <Text>K1</Text>
    </Marker>
  );

  test("has one native child of fixed size", () => {
    expect(renderNative(createMarker()).children).toMatchObject([
      { props: { collapsable: false, style: { width: 60, height: 20 } } },
    ]);
  });

  test.each([
    { anchorY: undefined, nativeAnchorY: 0.5, offsetY: 0 },
    { anchorY: 0, nativeAnchorY: 0, offsetY: 10 },
    { anchorY: 1, nativeAnchorY: 1, offsetY: -10 },
  ])("converts anchorY $anchorY for both maps", ({ anchorY, nativeAnchorY, offsetY }) => {
    expect(renderNative(createMarker({ anchorY })).props).toMatchObject({
      anchor: { x: 0.5, y: nativeAnchorY },
      centerOffset: { x: 0, y: offsetY },
    });
  });

  test("moves without a remount", () => {
    render(createMarker());
    const nativeMarker = getNativeMarker();
    screen.rerender(createMarker({ position: POSITIONS[2] }));
    expect(nativeMarker.props.coordinate).toEqual(COORDINATES[2]);
  });
});

describe("Circle", () => {
  const renderCircle = (props) =>
    renderNative(<Circle center={POSITION} radiusM={25} {...props} />).props;

  test("passes its centre and radius", () => {
    expect(renderCircle()).toMatchObject({ center: COORDINATE, radius: 25 });
  });

  testOnAndroid("converts strokeWidth to physical pixels", () => {
    expect(renderCircle({ strokeWidth: 2 }).strokeWidth).toBe(6);
  });

  testOnIos("keeps strokeWidth in points", () => {
    expect(renderCircle({ strokeWidth: 2 }).strokeWidth).toBe(2);
  });

  test("passes an omitted color as transparent", () => {
    expect(renderCircle()).toMatchObject({ strokeColor: "transparent", fillColor: "transparent" });
  });
});

describe("Polyline", () => {
  test("is geodesic", () => {
    expect(renderNative(<Polyline positions={POSITIONS} />).props).toMatchObject({
      coordinates: COORDINATES,
      geodesic: true,
    });
  });

  test("keeps strokeWidth in dp", () => {
    expect(renderNative(<Polyline positions={POSITIONS} strokeWidth={2} />).props.strokeWidth).toBe(
      2,
    );
  });

  test("renders nothing with one position", () => {
    expect(renderNative(<Polyline positions={[POSITION]} />)).toBeNull();
  });
});

describe("Polygon", () => {
  test("passes its vertices and fill", () => {
    const { props } = renderNative(<Polygon positions={POSITIONS} fillColor="#2563eb40" />);
    expect(props).toMatchObject({ coordinates: COORDINATES, fillColor: "#2563eb40" });
  });

  test("hides a stroke of width 0", () => {
    const polygon = <Polygon positions={POSITIONS} strokeColor="#2563eb" strokeWidth={0} />;
    expect(renderNative(polygon).props.strokeColor).toBe("transparent");
  });

  test("renders nothing with two positions", () => {
    expect(renderNative(<Polygon positions={POSITIONS.slice(1)} />)).toBeNull();
  });
});
