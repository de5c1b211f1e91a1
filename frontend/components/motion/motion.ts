export { Celebration } from './Celebration';
export { Slides } from './Slides';
