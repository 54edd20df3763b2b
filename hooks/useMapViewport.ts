import {useMemo, useState} from 'react';
import {type LayoutChangeEvent, useWindowDimensions} from 'react-native';
import type {MapGrid} from 'types/generated/api';
import {createViewport, type MapViewport} from 'utils/map/mapViewport';

/** The map continues behind the panel's rounded corners. */
export const PANEL_RADIUS = 24;
const ESTIMATED_HEADER_HEIGHT = 140;
const MIN_PANEL_HEIGHT = 220;

interface MeasuredViewport {
  viewport: MapViewport;
  /** The panel's greatest height so far, so that the map does not resize as its text wraps. */
  panelHeight: number;
  measureHeader: (event: LayoutChangeEvent) => void;
  measurePanel: (event: LayoutChangeEvent) => void;
}

/** The viewport of a full-screen map between a header and a panel. */
export function useMapViewport(grid: MapGrid, lengthKm: number): MeasuredViewport {
  const {width, height: windowHeight} = useWindowDimensions();
  const [topInset, setTopInset] = useState(ESTIMATED_HEADER_HEIGHT);
  const [panelHeight, setPanelHeight] = useState(MIN_PANEL_HEIGHT);
  const height = windowHeight - panelHeight + PANEL_RADIUS;
  const viewport = useMemo(
    () => createViewport({width, height, topInset, bottomInset: PANEL_RADIUS}, grid, lengthKm),
    [width, height, topInset, grid, lengthKm],
  );
  return {
    viewport,
    panelHeight,
    measureHeader: ({nativeEvent}) => setTopInset(nativeEvent.layout.height),
    measurePanel: ({nativeEvent}) =>
      setPanelHeight(Math.max(panelHeight, Math.floor(nativeEvent.layout.height))),
  };
}
