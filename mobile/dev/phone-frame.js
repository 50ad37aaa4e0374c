const MAX_PHONE_WIDTH = 600;

export const isWiderThanPhone = () => window.innerWidth > MAX_PHONE_WIDTH;

/** Loads this page again in a frame of a phone's size, which the app then measures as its window. */
export const showPhoneFrame = () => {
  const frame = document.createElement('iframe');
  frame.src = window.location.href;
  frame.title = 'Sefer';
  frame.style.cssText = `margin: auto; width: 390px; height: 844px; max-height: calc(100vh - 40px);
    border: 8px solid #111827; border-radius: 28px;`;
  document.body.style.background = '#6B7280';
  document.getElementById('root').append(frame);
};
