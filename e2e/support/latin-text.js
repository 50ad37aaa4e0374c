/**
 * Returns the Latin words that a user can read or hear, leaving out verbatim text: users' content,
 * secondary names, the language choice, email addresses and licence credits.
 */
const listLatinText = (page) =>
  page.evaluate(() => {
    const isSpoken = (element) => !element.closest('[aria-hidden="true"]');
    const verbatimTexts = [...document.querySelectorAll('[data-testid="verbatim-text"], input, textarea')]
      .map((element) => element.value ?? element.textContent)
      .sort((first, second) => second.length - first.length);
    const removeVerbatim = (text) =>
      verbatimTexts.reduce(
        (rest, verbatim) => (verbatim.length > 1 ? rest.replaceAll(verbatim, '') : rest),
        text,
      );

    const texts = [...document.querySelectorAll('body *')].flatMap((element) => {
      if (!element.checkVisibility() || element.closest('[data-testid="verbatim-text"], textarea')) return [];
      const ownText = [...element.childNodes]
        .filter((node) => node.nodeType === Node.TEXT_NODE)
        .map((node) => node.data);
      const spokenText = isSpoken(element)
        ? ['aria-label', 'placeholder', 'alt'].map((name) => removeVerbatim(element.getAttribute(name) ?? ''))
        : [];
      return [...ownText, ...spokenText];
    });
    return texts.filter((text) => /[A-Za-z]/.test(text.replace(/\S+@\S+/g, '')));
  });

module.exports = { listLatinText };
