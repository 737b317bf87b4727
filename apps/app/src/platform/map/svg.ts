export { Circle, G, Path, Polygon, Svg, Text } from 'react-native-svg';
