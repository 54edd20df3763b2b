import type {MapPalette} from 'components/map/mapPalette';
import type {MapStyleElement} from 'react-native-maps';

const HIDDEN = [{visibility: 'off'}];

/** Plain land and water with borders and names, so that color means weather. */
export function buildGoogleMapStyle({land, water, border, label}: MapPalette): MapStyleElement[] {
  return [
    {elementType: 'geometry', stylers: [{color: land}]},
    {elementType: 'labels.icon', stylers: HIDDEN},
    {elementType: 'labels.text.fill', stylers: [{color: label}]},
    {elementType: 'labels.text.stroke', stylers: [{color: land}]},
    {featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{color: border}]},
    {featureType: 'administrative.neighborhood', stylers: HIDDEN},
    {featureType: 'poi', stylers: HIDDEN},
    {featureType: 'road', stylers: HIDDEN},
    {featureType: 'transit', stylers: HIDDEN},
    {featureType: 'water', elementType: 'geometry', stylers: [{color: water}]},
    {featureType: 'water', elementType: 'labels.text.stroke', stylers: [{color: water}]},
  ];
}
