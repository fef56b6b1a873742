export { media } from './media-endpoint';
