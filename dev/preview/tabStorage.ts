// AsyncStorage uses localStorage in a browser, which all tabs share. Each tab is its own phone.
Object.defineProperty(window, 'localStorage', { value: window.sessionStorage });
