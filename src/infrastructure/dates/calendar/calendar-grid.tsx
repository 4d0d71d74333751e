export { Calendar as CalendarGrid } from 'react-native-calendars';
