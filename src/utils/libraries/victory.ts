export { VictoryAxis } from 'victory-native';
