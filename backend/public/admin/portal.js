for (const opener of document.querySelectorAll('[aria-haspopup="dialog"]')) {
  opener.addEventListener('click', () => opener.nextElementSibling.showModal());
}

document.querySelector('.secret')?.select();
