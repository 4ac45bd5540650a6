import Config from 'react-native-config';
import { readConfig } from './config';

jest.mock('react-native-config', () => ({}));

it('removes a trailing slash from API_URL', () => {
  Config.API_URL = 'https://hr.example/';
  expect(readConfig().apiUrl).toBe('https://hr.example');
});

it('throws when API_URL is missing', () => {
  delete Config.API_URL;
  expect(readConfig).toThrow('API_URL is not set');
});
