import { defineScreen } from './defineScene';

defineScreen('not-found', (page) => page.goto('/unknown'));
