export { TouchInteractions as MessageInteractions } from './touch-interactions';
