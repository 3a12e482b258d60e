let position = '';
for (;;) {
  try {
    ({ position } = await (await fetch(`/bus?after=${position}`)).json());
    document.querySelector('main').outerHTML = await (await fetch('/sections')).text();
  } catch {
    await new Promise((resolve) => setTimeout(resolve, 1000));
  }
}
