import './platform/opening-link';
import 'expo-router/entry';
import './first-screens';
