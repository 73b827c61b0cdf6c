import './notifications.css'

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
) {
  const made = document.createElement(tag)
  Object.assign(made, properties)
  made.append(...children)
  return made
}

/** Outside the app's own root, as the phone's own furniture is. */
export function mount<Part extends Node>(part: Part) {
  document.body.prepend(part)
  return part
}
