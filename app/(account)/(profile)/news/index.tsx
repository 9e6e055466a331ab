export { NewsList as default } from '@/components/news/NewsList';
