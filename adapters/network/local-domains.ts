/** Domain suffixes that the public DNS does not resolve. Plain HTTP is allowed under them, in code and by iOS. */
export const LOCAL_DOMAINS = ['local', 'localhost', 'localdomain', 'lan', 'home', 'home.arpa', 'internal'];
