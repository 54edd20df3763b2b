import {GoogleRouteMap} from 'components/map/GoogleRouteMap';
import {SvgRouteMap} from 'components/map/SvgRouteMap';
import Constants from 'expo-constants';
import {Platform} from 'react-native';
import type {AppServices} from 'services/appServices';

/** Without a key, Google's map view throws on Android and is not linked on iOS. */
export function selectRouteMap(): AppServices['RouteMap'] {
  const fieldName = Platform.OS === 'ios' ? 'hasIosMapKey' : 'hasAndroidMapKey';
  return Constants.expoConfig?.extra?.[fieldName] ? GoogleRouteMap : SvgRouteMap;
}
