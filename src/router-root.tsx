// A phone has every screen in its one bundle.
import 'expo-router/entry';
