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

/** Mounted outside the app's root, since it stands for the phone's own interface. */
export function mount<Part extends Node>(part: Part) {
  document.body.prepend(part)
  return part
}
