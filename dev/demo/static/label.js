{
  const label = document.createElement('div')
  label.textContent = 'Демо-данные · Demo data'
  label.style = 'padding: 3px; background: #ffd54f; color: #1a1a1a; font: 500 12px Roboto; text-align: center'
  document.body.style = 'display: flex; flex-direction: column'
  document.getElementById('root').style = 'min-height: 0'
  document.body.prepend(label)
}
