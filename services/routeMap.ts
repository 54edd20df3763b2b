export interface RouteMapProps {
  placeholder?: true;
}
