const HOLD_MS = 4000
const ownCamera = document.querySelector('[type=checkbox]')
const form = document.querySelector('form')
let putDown

ownCamera.checked = localStorage.getItem('demo.ownCamera') === 'true'
ownCamera.onchange = () => localStorage.setItem('demo.ownCamera', ownCamera.checked)

function hold(imageUrl = '', button) {
  for (const other of document.querySelectorAll('button')) other.ariaPressed = other === button
  localStorage.setItem('demo.heldCode', imageUrl)
  clearTimeout(putDown)
  if (imageUrl) putDown = setTimeout(hold, HOLD_MS)
}

for (const button of document.querySelectorAll('button')) button.onclick = () => hold(button.firstChild.src, button)

form.onsubmit = async event => {
  event.preventDefault()
  const image = await fetch(`/demo/pack/${form.gtin.value}?batch=${encodeURIComponent(form.batch.value)}`)
  form.querySelector('output').value = image.ok ? '' : 'The check digit is wrong.'
  if (image.ok) hold(image.url)
}
hold()
