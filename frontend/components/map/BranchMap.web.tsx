// react-native-maps has no web build, and the app uses no tile service.
export { OutlineMap as BranchMap } from './OutlineMap';
