export { v4, v5, v7 } from 'uuid';
