import { Platform, type AccessibilityRole } from 'react-native';

/** iOS has no trait for `tab` or `tablist`; VoiceOver announces the children of a `tabbar` as tabs. */
export const TAB_LIST_ROLE: AccessibilityRole = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
