for (const opener of document.querySelectorAll('[aria-haspopup="dialog"]')) {
  opener.addEventListener('click', () => opener.nextElementSibling.showModal());
}

document.querySelector('.secret')?.select();

// The second half of a double click would throw away the reply to the first.
document.addEventListener('click', (event) => {
  if (event.detail > 1 && event.target.closest('button')) event.preventDefault();
});
